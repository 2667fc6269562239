import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { SignMessage, type SignMessageProps } from './sign-message';
import { radii, signColors } from './tokens';
import { useColors } from './use-colors';

const SCENE_WIDTH = 328;
const SCENE_HEIGHT = 96;
const HILLS_PATH = 'M0 34l22-9 20 6 34-17 30 16 16-4 30 14h26l28-11 18 4 38-21 32 17 14-5 20 9v15H0z';
const GROUND_PATH = 'M0 40h328v56H0z';
const POSTS_PATH = 'M30 0h5v72h-5zM293 0h5v72h-5z';
const ROAD_PATH = 'M154 40h20l118 56H36z';
const EDGE_LINES_PATH = 'M155 40h.6L55 96h-7zM172.4 40h.6l107 56h-7z';
const CENTRE_LINE_PATH = 'M163.4 42h1.2l.4 6h-2zM162.6 53h2.8l1 12h-4.8zM161 73h6l2 23h-10z';

/** A sign on two posts, over a road that runs to the sunrise. */
export function OverheadSign(props: SignMessageProps) {
  const colors = useColors();
  return (
    <View>
      <SignMessage {...props} />
      <View aria-hidden style={styles.scene}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}>
          <Circle cx={SCENE_WIDTH / 2} cy={38} r={24} fill={colors.caution} />
          <Path d={HILLS_PATH} fill={colors.hairline} />
          <Path d={GROUND_PATH} fill={colors.surface} />
          <Path d={POSTS_PATH} fill={colors.secondaryText} />
          <Path d={ROAD_PATH} fill={colors.road} />
          <Path d={EDGE_LINES_PATH} fill={signColors.text} />
          <Path d={CENTRE_LINE_PATH} fill={colors.caution} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    aspectRatio: SCENE_WIDTH / SCENE_HEIGHT,
    borderBottomLeftRadius: radii.sign,
    borderBottomRightRadius: radii.sign,
    overflow: 'hidden',
  },
});

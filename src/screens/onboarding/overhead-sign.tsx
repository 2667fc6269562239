import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../ui/icon';
import { SignPanel } from '../../ui/sign-panel';
import { Text } from '../../ui/text';
import { signColors, spacing } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

const POSTS_PATH = 'M26 0h6v56h-6zM296 0h6v56h-6z';
const ROAD_PATH = 'M140 12h48l140 64H0z';
const EDGE_LINES_PATH = 'M143 12h1L22 76h-7zM184 12h1l128 64h-7z';
const CENTRE_LINE_PATH = 'M163 15h2l.5 8h-3zM162 29h4l1 15h-6zM160.5 53h7l1.5 23h-10z';

/** A sign on two posts, over a road that runs to the horizon. */
export function OverheadSign({ text }: { text: string }) {
  const colors = useColors();
  return (
    <View>
      <SignPanel>
        <View style={styles.legend}>
          <Text variant="title" style={styles.text}>
            {text}
          </Text>
          <Icon icon={ArrowUpRight} size={56} />
        </View>
      </SignPanel>
      <Svg aria-hidden width="100%" height={76} viewBox="0 0 328 76" preserveAspectRatio="none">
        <Path d={POSTS_PATH} fill={colors.hairline} />
        <Path d={ROAD_PATH} fill={colors.road} />
        <Path d={EDGE_LINES_PATH} fill={signColors.text} />
        <Path d={CENTRE_LINE_PATH} fill={colors.caution} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});

import { StyleSheet } from 'react-native';
import { Text } from './text';
import { spacing } from './tokens';

export function SectionHeading({ title }: { title: string }) {
  return (
    <Text role="heading" variant="heading" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm, marginBottom: spacing.xs },
});

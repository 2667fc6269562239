import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Action } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { cautionColors, PRESSED_OPACITY, radii, sizes, spacing } from './tokens';
import { ColorsContext } from './use-colors';

interface CautionNoticeProps {
  title: string;
  message?: string;
  /** The first is the suggested one. */
  actions?: Action[];
}

export function CautionNotice({ title, message, actions }: CautionNoticeProps) {
  const isInline = !message && actions?.length === 1;
  return (
    <ColorsContext value={cautionColors}>
      <View role="alert" aria-live="polite" style={[styles.notice, isInline && styles.inlineNotice]}>
        <View style={[styles.titleLine, isInline && styles.fill]}>
          <Icon icon={TriangleAlert} />
          <Text variant="strong" style={styles.fill}>
            {title}
          </Text>
        </View>
        {message ? <Text variant="caption">{message}</Text> : null}
        {actions && (
          <View style={styles.actions}>
            {actions.map((action, index) => (
              <NoticeButton key={action.label} {...action} isSuggested={index === 0} />
            ))}
          </View>
        )}
      </View>
    </ColorsContext>
  );
}

function NoticeButton({ label, onPress, isSuggested }: Action & { isSuggested: boolean }) {
  const backgroundColor = isSuggested ? cautionColors.action : cautionColors.surface;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, { backgroundColor }, pressed && { opacity: PRESSED_OPACITY }]}
    >
      <Text variant="strong" tone={isSuggested ? 'onAction' : 'default'} align="center">
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: cautionColors.background,
  },
  inlineNotice: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs, paddingLeft: spacing.md },
  titleLine: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.minTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
});

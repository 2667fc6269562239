import type { ComponentProps } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../ui/list-row';
import { useColors } from '../../ui/use-colors';

/** A row that acts in place, so it ends with a spinner while busy and never with a chevron. */
export function ActionRow({
  isBusy,
  onPress,
  ...rowProps
}: ComponentProps<typeof ListRow> & { isBusy: boolean }) {
  const colors = useColors();
  if (isBusy)
    return <ListRow {...rowProps} trailing={<ActivityIndicator aria-hidden color={colors.action} />} />;
  return <ListRow {...rowProps} trailing={null} onPress={onPress} />;
}

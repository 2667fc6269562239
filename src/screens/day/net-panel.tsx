import type { ReactNode } from 'react';
import type { Centavos } from '../../domain/money';
import { SignPanel } from '../../ui/sign-panel';
import { Statistic } from '../../ui/statistic';
import { useLocalization } from '../shared/use-localization';

interface NetPanelProps {
  label: string;
  net: Centavos;
  children: ReactNode;
}

export function NetPanel({ label, net, children }: NetPanelProps) {
  const { formatMoney } = useLocalization();
  return (
    <SignPanel>
      <Statistic
        variant="figure"
        label={label}
        value={formatMoney(net)}
        tone={net < 0 ? 'negative' : 'default'}
      />
      {children}
    </SignPanel>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';

export function Section({
  icon: Icon,
  heading,
  children,
}: PropsWithChildren<{ icon: LucideIcon; heading: string }>) {
  return (
    <section>
      <h2>
        <Icon size={18} />
        {heading}
      </h2>
      {children}
    </section>
  );
}

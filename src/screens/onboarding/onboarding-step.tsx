import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { ScreenBody } from '../../ui/screen-body';
import { RouteFrame } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';

const STEP_NAMES = ['privacy', 'permissions', 'country', 'vehicle', 'fuelPrice'] as const;

type StepName = (typeof STEP_NAMES)[number];

interface StepFrameProps {
  name: Exclude<StepName, 'fuelPrice'>;
  children: ReactNode;
}

interface StepBodyProps {
  onContinue(): void;
  children: ReactNode;
}

export function useStepLabel(name: StepName): string {
  return useLocalization().messages.onboarding.step(STEP_NAMES.indexOf(name) + 1, STEP_NAMES.length);
}

export function OnboardingStep({ name, onContinue, children }: StepFrameProps & StepBodyProps) {
  return (
    <StepFrame name={name}>
      <StepBody onContinue={onContinue}>{children}</StepBody>
    </StepFrame>
  );
}

export function StepFrame({ name, children }: StepFrameProps) {
  const { title } = useLocalization().messages.onboarding[name];
  const stepLabel = useStepLabel(name);
  return (
    <RouteFrame title={title} subtitle={stepLabel}>
      {children}
    </RouteFrame>
  );
}

export function StepBody({ onContinue, children }: StepBodyProps) {
  const { common } = useLocalization().messages;
  return <ScreenBody footer={<Button label={common.continue} onPress={onContinue} />}>{children}</ScreenBody>;
}

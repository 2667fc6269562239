import { fromPesos } from '../../../src/domain/money';
import { SAMPLE_MONEY_SCALES } from '../../cards/sample-offers';
import { type AppStage, isCardIgnored } from '../../phone/phone-state';
import { useAppLocalization, usePanelMessages, usePhoneState } from '../phone-context';

type GuideStep = AppStage | 'verdict';

const NUMBERED_STEPS: GuideStep[] = ['onboarding', 'unplanned', 'idle', 'capturing', 'verdict'];
const SAMPLE_FUEL_PRICE_PESOS = 24;
const SAMPLE_GOAL_PESOS = 1200;

/** Names the next step, from the first launch to the first recorded trip. */
export function Guide() {
  const { guide } = usePanelMessages();
  const { country, formatMoney } = useAppLocalization();
  const step = usePhoneState<GuideStep>(({ app, bubble }) =>
    bubble?.type === 'offer' ? 'verdict' : app.stage,
  );
  const needsSession = usePhoneState(isCardIgnored);

  const formatSample = (pesos: number) => formatMoney(fromPesos(pesos * SAMPLE_MONEY_SCALES[country]));
  const instructions = {
    ...guide,
    onboarding: guide.onboarding(formatSample(SAMPLE_FUEL_PRICE_PESOS)),
    unplanned: guide.unplanned(formatSample(SAMPLE_GOAL_PESOS)),
  };
  const stepNumber = NUMBERED_STEPS.indexOf(step) + 1;

  return (
    <div className="guide" role="status">
      {stepNumber > 0 && (
        <span className="guide-step">
          {stepNumber}/{NUMBERED_STEPS.length}
        </span>
      )}
      <p>
        {needsSession && <strong>{guide.noSession} </strong>}
        {instructions[step]}
      </p>
    </div>
  );
}

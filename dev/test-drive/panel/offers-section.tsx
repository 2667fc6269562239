import CarFront from 'lucide-react-native/icons/car-front';
import { useState } from 'react';
import { fromPesos } from '../../../src/domain/money';
import type { Offer } from '../../../src/domain/offer';
import { getSampleOffer, SAMPLE_KINDS, type SampleKind } from '../../cards/sample-offers';
import { isCoreUnavailable } from '../../phone/phone-state';
import { RadioGroup } from '../controls';
import { useAppLocalization, usePanelMessages, usePhone, usePhoneState } from '../phone-context';
import { ScreenshotPicker } from './screenshot-picker';
import { Section } from './section';
import { TypedOfferForm } from './typed-offer-form';

export function OffersSection() {
  const { showCard, showBlackScreen } = usePhone();
  const { offers, coreStatuses } = usePanelMessages();
  const { country } = useAppLocalization();
  const coreStatus = usePhoneState((state) => state.coreStatus);
  const hasCoreError = usePhoneState(isCoreUnavailable);
  const [platform, setPlatform] = useState<Offer['platform']>('a');
  return (
    <Section icon={CarFront} heading={offers.heading}>
      <RadioGroup
        label={offers.platform}
        values={['a', 'b']}
        valueLabels={offers.platforms}
        selectedValue={platform}
        onChange={setPlatform}
      />
      <div className="stack">
        <div className="samples">
          {SAMPLE_KINDS.map((kind) => (
            <SampleButton key={kind} kind={kind} offer={{ platform, ...getSampleOffer(kind, country) }} />
          ))}
          <button type="button" className="button" onClick={showBlackScreen}>
            <strong>{offers.blackScreen}</strong>
            {offers.blackScreenDetail}
          </button>
        </div>
        <TypedOfferForm key={country} onSubmit={(numbers) => showCard({ platform, ...numbers })} />
        <ScreenshotPicker />
        <p role="status" className={hasCoreError ? 'error' : 'note'}>
          {coreStatuses[coreStatus]}
        </p>
      </div>
    </Section>
  );
}

function SampleButton({ kind, offer }: { kind: SampleKind; offer: Offer }) {
  const { showCard } = usePhone();
  const { offers } = usePanelMessages();
  const { formatMoney } = useAppLocalization();
  const isCutOff = kind === 'cutOff';
  return (
    <button type="button" className="button" onClick={() => showCard(offer, isCutOff)}>
      <strong>{offers.samples[kind]}</strong>
      {isCutOff ? offers.cutOffDetail : formatMoney(fromPesos(offer.fare))}
    </button>
  );
}

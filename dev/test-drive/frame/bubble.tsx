import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { OfferContent } from '../../../src/ports/offer-reader';
import type { BubbleAction, BubbleView, NoticeKind } from '../../reader-host/protocol';
import { usePanelMessages, usePhone } from '../phone-context';
import { BubbleFigure } from './bubble-figure';
import { useBubblePlacement } from './use-bubble-placement';
import './bubble.css';

const NOTICE_ACCENTS: Partial<Record<NoticeKind, string>> = { saved: 'green', saveFailed: 'red' };

/** Draws the core's view, in the layout of the Android overlay. */
export function Bubble({ view }: { view: BubbleView }) {
  const { core, showScreen } = usePhone();
  const { system } = usePanelMessages();
  const { ref, style, gestureHandlers } = useBubblePlacement(() => tapBubble('toggle'));

  function tapBubble(action: BubbleAction): void {
    core.sendCommand({ type: 'tapBubble', action });
    if (action !== 'toggle') showScreen({ type: 'app' });
  }

  return (
    <section
      ref={ref}
      className="bubble"
      aria-label={system.bubble}
      data-type={view.type}
      data-accent={getAccent(view)}
      style={style}
    >
      <button type="button" className="bubble-body" {...gestureHandlers}>
        <BubbleBody view={view} />
      </button>
      <div className="bubble-buttons">
        {view.buttons.map(({ action, label, isEnabled }) => (
          <button
            key={action}
            type="button"
            data-action={action}
            disabled={!isEnabled}
            onClick={() => tapBubble(action)}
          >
            {label}
          </button>
        ))}
      </div>
    </section>
  );
}

function getAccent(view: BubbleView): string | undefined {
  if (view.type === 'offer') return view.content.verdict;
  return view.type === 'notice' ? NOTICE_ACCENTS[view.kind] : undefined;
}

function BubbleBody({ view }: { view: BubbleView }) {
  switch (view.type) {
    case 'idle':
      return (
        <span className="bubble-lines">
          <small>{view.label}</small>
          <b className="bubble-value">{view.value}</b>
        </span>
      );
    case 'notice':
      return (
        <span className="bubble-lines">
          <b>{view.text}</b>
          {view.detail && <small>{view.detail}</small>}
        </span>
      );
    case 'offer':
      return <OfferBody content={view.content} isExpanded={view.isExpanded} />;
  }
}

function OfferBody({ content, isExpanded }: { content: OfferContent; isExpanded: boolean }) {
  return (
    <>
      <b className="bubble-verdict">
        {content.verdict === 'green' ? <Check size={22} /> : <X size={22} />}
        {content.verdictLabel}
      </b>
      <span className="bubble-lines">
        <span className="bubble-net">
          <BubbleFigure text={content.net} fontSize={40} maxWidth={140} />
          <small>{content.netLabel}</small>
        </span>
        <span className="bubble-row">
          <BubbleFigure text={content.perKm} fontSize={17} maxWidth={95} />
          <BubbleFigure text={content.perHour} fontSize={17} maxWidth={95} />
        </span>
        <span>{content.reason}</span>
        <small>{content.fare}</small>
        {isExpanded &&
          content.breakdown.map(({ label, value }) => (
            <span key={label} className="bubble-row">
              <small>{label}</small>
              <strong>{value}</strong>
            </span>
          ))}
      </span>
    </>
  );
}

import type { Offer } from '../../src/domain/offer';
import type { CaptureConfig, OfferContent, SessionStatus } from '../../src/ports/offer-reader';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** `toggle` is a tap on the bubble's body. */
export type BubbleAction = 'toggle' | 'took' | 'skip' | 'pause' | 'stop';

export interface BubbleButton {
  action: BubbleAction;
  label: string;
  /** False for a moment after one offer replaces another. */
  isEnabled: boolean;
}

export type NoticeKind = 'unreadable' | 'cannotSee' | 'saving' | 'saved' | 'saveFailed';

export type BubbleView = { buttons: BubbleButton[] } & (
  | { type: 'idle'; label: string; value: string }
  | { type: 'notice'; kind: NoticeKind; text: string; detail: string | null }
  | { type: 'offer'; content: OfferContent; isExpanded: boolean }
);

export type HostCommand =
  // What the app calls.
  | { type: 'startCapture'; config: CaptureConfig; status: SessionStatus }
  | { type: 'stopCapture' }
  | { type: 'showStatus'; status: SessionStatus }
  | { type: 'showOffer'; offer: Offer; content: OfferContent }
  | { type: 'showUnreadable' }
  | { type: 'showSaveResult'; offerId: string; isSaved: boolean }
  // What the phone and the driver do. A box is [left, top, right, bottom].
  | { type: 'readFrame'; lines: string[]; boxes: number[][] }
  | { type: 'setScreenBlack'; isBlack: boolean }
  | { type: 'setAppCoversScreen'; isCovering: boolean }
  | { type: 'lockScreen' }
  | { type: 'tapBubble'; action: BubbleAction }
  | { type: 'tapNotification'; action: 'pause' | 'stop' }
  | { type: 'measureBubble'; bubble: Size; screen: Size }
  | { type: 'dragBubble'; topLeft: Point }
  | { type: 'advanceTime' };

export interface HostRequest {
  /** Monotonic time. Timers that are due by then run before `command`. */
  nowMs: number;
  command: HostCommand;
}

export interface HostResponse {
  /** Native events since the previous response, in order. */
  events: { name: 'offer' | 'signal'; body: unknown }[];
  /** Alerts since the previous response, in order. */
  alerts: ({ type: 'speech'; text: string } | { type: 'vibration'; timingsMs: number[] })[];
  /** Null unless capture is running. */
  bubble: BubbleView | null;
  /** The bubble's top left corner. Null until the first `measureBubble`. */
  bubblePosition: Point | null;
  notification: { type: 'session' | 'paused'; title: string; text: string } | null;
  /** When the next timer is due. The caller sends `advanceTime` then. */
  nextTimerMs: number | null;
}

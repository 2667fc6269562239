import { COUNTRIES } from '../../domain/countries';
import type { Day } from '../../domain/day';
import { toPesos, ZERO_CENTAVOS } from '../../domain/money';
import type { Preferences } from '../../domain/preferences';
import { toPerHour, toPerKm } from '../../domain/rate';
import { MS_PER_MINUTE } from '../../domain/units';
import type { Judgement } from '../../domain/verdict';
import { describeReason } from '../../i18n/describe-reason';
import type { Localization } from '../../i18n/localization';
import type { BreakdownRow, CaptureConfig, OfferContent, SessionStatus } from '../../ports/offer-reader';
import type { JudgedOffer } from '../ledger/trips';

export function createCaptureConfig({ country, language, messages }: Localization): CaptureConfig {
  return {
    plausibleFarePesos: COUNTRIES[country].plausibleFarePesos,
    languageTag: `${language}-${country}`,
    labels: messages.bubble.labels,
  };
}

export function createSessionStatus(
  day: Day,
  preferences: Preferences,
  localization: Localization,
): SessionStatus {
  const { formatMoney, messages } = localization;
  const { status } = messages.bubble;
  const remaining = day.progress?.remaining ?? ZERO_CENTAVOS;
  const text = remaining > 0 ? status.remaining : status.goalReached;
  const idleValue = formatMoney(remaining > 0 ? remaining : day.totals.net);
  return {
    idleLabel: text.label,
    idleValue,
    notificationText: text.notification(idleValue),
    isVoiceEnabled: preferences.isVoiceEnabled[day.plan?.vehicleType ?? preferences.vehicleType],
    isVibrationEnabled: preferences.isVibrationEnabled,
  };
}

export function createOfferContent(judgedOffer: JudgedOffer, localization: Localization): OfferContent {
  const { id, verdict, offer } = judgedOffer;
  const { formatMoney } = localization;
  const { bubble } = localization.messages;
  const perHour = toPerHour(offer.timeRate);
  return {
    offerId: id,
    verdict,
    verdictLabel: bubble.verdicts[verdict],
    net: formatMoney(offer.net),
    netLabel: bubble.netLabel,
    perKm: bubble.perKm(formatMoney(toPerKm(offer.distanceRate))),
    perHour: bubble.perHour(formatMoney(perHour)),
    reason: describeReason(judgedOffer, localization),
    fare: bubble.fareRead(formatMoney(offer.fare)),
    breakdown: createBreakdown(judgedOffer, localization),
    // Bare integers, because speech engines read "$" as dollars and misread separators.
    speech: bubble.speech(
      bubble.verdicts[verdict],
      Math.trunc(toPesos(offer.net)),
      Math.trunc(toPesos(perHour)),
    ),
  };
}

/** Continues from the fare, which the bubble always shows. */
function createBreakdown({ offer, requiredRate }: Judgement, localization: Localization): BreakdownRow[] {
  const { formatMoney, formatDeduction, formatDistance, formatDuration } = localization;
  const labels = localization.messages.bubble.breakdown;
  return [
    ...(offer.withheld > 0 ? [{ label: labels.withheld, value: formatDeduction(offer.withheld) }] : []),
    { label: labels.fuel(formatDistance(offer.distanceMetres)), value: formatDeduction(offer.fuelCost) },
    { label: labels.duration, value: formatDuration(offer.durationMin * MS_PER_MINUTE) },
    { label: labels.requiredPerHour, value: formatMoney(toPerHour(requiredRate)) },
  ];
}

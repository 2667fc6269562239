import { type } from 'arktype';
import { CountryField, EpochMsField, LanguageField, LocalDateField } from '../../../contract/fields';
import type { NumberRange } from '../../domain/countries';
import { EXPENSE_CATEGORIES } from '../../domain/expense';
import {
  KM_PER_LITRE_RANGE,
  MAX_NOTE_LENGTH,
  PLANNED_HOURS_RANGE,
  WITHHELD_PERCENT_RANGE,
} from '../../domain/input/limits';
import type { Centavos } from '../../domain/money';
import type { Preferences } from '../../domain/preferences';
import { FUEL_TYPES, VEHICLE_TYPES } from '../../domain/vehicle';
import { DAY_TABLE_NAMES, SETTINGS_TABLE_NAMES } from '../../store/backup-store';

const createRangeSchema = ({ min, max }: NumberRange) => type.number.atLeast(min).atMost(max);

// Far above any real amount, and low enough for sums to stay exact integers.
const Quantity = type('0 <= number.integer <= 1000000000000');
const PositiveQuantity = Quantity.atLeast(1);
const Amount = Quantity.as<Centavos>();
const PositiveAmount = PositiveQuantity.as<Centavos>();
const RecordKey = type('0 < string <= 64');
const KmPerLitre = createRangeSchema(KM_PER_LITRE_RANGE);
const VehicleType = type.enumerated(...VEHICLE_TYPES);
const FuelType = type.enumerated(...FUEL_TYPES);
const ReceiptUse = type("'chargeDay' | 'recordOnly'");

const StampedRecord = type({ changedAt: EpochMsField });

export const parseJson = type('string.json.parse');

function createPreferenceSchema() {
  const valueSchemas: { [Name in keyof Preferences]: type.Any<Preferences[Name]> } = {
    country: CountryField,
    language: LanguageField.or('null'),
    vehicleType: VehicleType,
    thresholds: type({ minNetPerKm: Amount, minNetPerHour: Amount, minNet: Amount }),
    fixedCost: Amount,
    withheldPercent: createRangeSchema(WITHHELD_PERCENT_RANGE),
    receiptUse: ReceiptUse,
    isVoiceEnabled: type({ car: 'boolean', motorcycle: 'boolean' }),
    isVibrationEnabled: type.boolean,
  };
  const schemasByName = new Map<string, type.Any>(Object.entries(valueSchemas));
  return StampedRecord.merge({ name: 'string', json: 'string' }).narrow(
    ({ name, json }) => schemasByName.get(name)?.allows(parseJson(json)) === true,
  );
}

const createVehicleSchema = () =>
  StampedRecord.merge({ type: VehicleType, kmPerLitre: KmPerLitre, fuelType: FuelType });

const createFuelPriceSchema = () =>
  StampedRecord.merge({
    fuelType: FuelType,
    pricePerLitre: PositiveAmount,
    source: "'public' | 'manual'",
    stationId: 'string | null',
    stationName: 'string | null',
    priceDate: LocalDateField.or('null'),
    fetchedAt: EpochMsField,
  });

const createPlanSchema = () =>
  StampedRecord.merge({
    date: 'string',
    goalNet: PositiveAmount,
    plannedHours: createRangeSchema(PLANNED_HOURS_RANGE),
    vehicleType: VehicleType,
    kmPerLitre: KmPerLitre,
    pricePerLitre: PositiveAmount,
    fixedCost: Amount,
    actualPayout: Amount.or('null'),
    actualDistanceMetres: Quantity.or('null'),
    closedAt: EpochMsField.or('null'),
    actualsEntryCount: Quantity,
  });

const createSessionSchema = () =>
  StampedRecord.merge({
    id: RecordKey,
    date: 'string',
    startedAt: EpochMsField,
    lastCapturedAt: EpochMsField,
    endedAt: EpochMsField.or('null'),
    capturedMs: Quantity,
  });

const createTripSchema = () =>
  StampedRecord.merge({
    id: RecordKey,
    date: 'string',
    fare: PositiveAmount,
    withheld: Amount,
    finalFare: Amount.or('null'),
    tip: Amount,
    distanceMetres: PositiveQuantity,
    durationMin: PositiveQuantity,
    fuelCost: Amount,
    remainingAfter: Amount,
    verdict: "'green' | 'red'",
    createdAt: EpochMsField,
    cancelledAt: EpochMsField.or('null'),
  });

const createExpenseSchema = () =>
  StampedRecord.merge({
    id: RecordKey,
    date: 'string',
    category: type.enumerated(...EXPENSE_CATEGORIES),
    amount: PositiveAmount,
    litres: 'number > 0 | null',
    receiptUse: ReceiptUse.or('null'),
    note: type.string.atMostLength(MAX_NOTE_LENGTH).or('null'),
    createdAt: EpochMsField,
  }).narrow(
    ({ category, litres, receiptUse }) => category === 'fuel' || (litres === null && receiptUse === null),
  );

// An unknown field is refused, because storing the record and uploading it again would drop that field.
export const createSettingsSchema = () =>
  type({
    preferences: createPreferenceSchema().array(),
    vehicles: createVehicleSchema().array(),
    fuelPrices: createFuelPriceSchema().array(),
    tombstones: StampedRecord.merge({
      recordKey: RecordKey,
      tableName: type.enumerated(...SETTINGS_TABLE_NAMES),
    }).array(),
  }).onDeepUndeclaredKey('reject');

export const createDaySchema = () =>
  type({
    plans: createPlanSchema().array().atMostLength(1),
    sessions: createSessionSchema().array(),
    trips: createTripSchema().array(),
    expenses: createExpenseSchema().array(),
    tombstones: StampedRecord.merge({
      recordKey: RecordKey,
      tableName: type.enumerated(...DAY_TABLE_NAMES),
    }).array(),
  })
    .onDeepUndeclaredKey('reject')
    .narrow(({ plans, sessions, trips }) => plans.length === 1 || sessions.length + trips.length === 0);

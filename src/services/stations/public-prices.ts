import type { FuelPrice } from '../../domain/fuel';
import type { Centavos } from '../../domain/money';
import {
  findNearestStations,
  findStation,
  findTypicalPrice,
  type Station,
} from '../../domain/stations/nearby-stations';
import type { Position } from '../../domain/stations/position';
import type { FuelSnapshot } from '../../domain/stations/snapshot';
import type { FuelType } from '../../domain/vehicle';
import type { Store } from '../../store/store';

/** The search that a chosen price came from. */
export interface StationSearch {
  fuelType: FuelType;
  origin: Position;
  /** The `fetchedAt` of the snapshot that was searched. */
  fetchedAt: number;
}

/** Saves the price of a station or an area, and keeps it in step with later snapshots. */
export function createPublicPrices(store: Store) {
  // A device value, because a position must stay out of the backup.
  const typicalPriceOrigins =
    store.createDeviceValue<Partial<Record<FuelType, Position>>>('typicalPriceOrigins');

  function chooseStation({ fuelType, fetchedAt }: StationSearch, station: Station): void {
    const { id, name, pricePerLitre, priceDate } = station;
    store.fuelPrices.saveRecord({
      fuelType,
      pricePerLitre,
      source: 'public',
      stationId: id,
      stationName: name,
      priceDate,
      fetchedAt,
    });
  }

  function chooseTypicalPrice({ fuelType, origin, fetchedAt }: StationSearch, pricePerLitre: Centavos): void {
    store.runTransaction(() => {
      store.fuelPrices.saveRecord({
        fuelType,
        pricePerLitre,
        source: 'public',
        stationId: null,
        stationName: null,
        priceDate: null,
        fetchedAt,
      });
      typicalPriceOrigins.setValue({ ...typicalPriceOrigins.getValue(), [fuelType]: origin });
    });
  }

  function listPublicPrices(): FuelPrice[] {
    return store.fuelPrices.listRecords().filter((price) => price.source === 'public');
  }

  function findCurrentPrice(
    { fuelType, stationId }: FuelPrice,
    snapshot: FuelSnapshot,
  ): Pick<FuelPrice, 'pricePerLitre' | 'priceDate'> | null {
    if (stationId !== null) return findStation(snapshot, fuelType, stationId);
    const origin = typicalPriceOrigins.getValue()?.[fuelType];
    const pricePerLitre = origin && findTypicalPrice(findNearestStations(snapshot, fuelType, origin));
    return pricePerLitre ? { pricePerLitre, priceDate: null } : null;
  }

  /** A price that `snapshot` lacks keeps its value and date, and so turns stale. */
  function updatePublicPrices(snapshot: FuelSnapshot): void {
    const { fetchedAt } = snapshot;
    for (const price of listPublicPrices().filter((saved) => saved.fetchedAt < fetchedAt)) {
      const currentPrice = findCurrentPrice(price, snapshot);
      if (!currentPrice) continue;
      const { pricePerLitre, priceDate } = currentPrice;
      store.fuelPrices.saveAutomaticChange({ ...price, pricePerLitre, priceDate, fetchedAt });
    }
  }

  return { chooseStation, chooseTypicalPrice, listPublicPrices, updatePublicPrices };
}

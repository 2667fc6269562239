import type { CountryCode } from '../../domain/countries';
import type { City } from '../../domain/stations/cities';
import type { Position } from '../../domain/stations/position';
import type { LocationFailure } from '../../ports/locator';
import type { Ports } from '../../ports/ports';
import type { Store } from '../../store/store';
import type { SettingsService } from '../settings';

type Dependencies = Pick<Ports, 'locator'> & { store: Store; settings: SettingsService };

interface SearchArea extends Position {
  country: CountryCode;
  /** Null for the phone's own position. */
  cityName: string | null;
}

/** Remembers where the driver last looked for stations, so that the list opens without a location fix. */
export function createSearchArea({ store, settings, locator }: Dependencies) {
  const storedArea = store.createDeviceValue<SearchArea>('stationSearchArea');
  let latestRequestId = 0;

  function findArea(): SearchArea | null {
    const area = storedArea.getValue();
    return area?.country === settings.getCountry() ? area : null;
  }

  function saveArea(position: Position, cityName: string | null): void {
    storedArea.setValue({ ...position, country: settings.getCountry(), cityName });
  }

  function cancelLocationRequest(): void {
    latestRequestId += 1;
  }

  /** Resolves to the failure, if any. */
  async function chooseCurrentPosition(): Promise<LocationFailure | null> {
    cancelLocationRequest();
    const requestId = latestRequestId;
    const position = await locator.findApproximatePosition();
    if (requestId !== latestRequestId) return null;
    if (!position.ok) return position.error;
    saveArea(position.value, null);
    return null;
  }

  function chooseCity(city: City): void {
    cancelLocationRequest();
    saveArea(city.position, city.name);
  }

  return { findArea, chooseCurrentPosition, chooseCity, cancelLocationRequest };
}

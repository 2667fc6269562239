import type { FuelPrice } from '../../domain/fuel';
import type { Centavos } from '../../domain/money';
import type { FuelType } from '../../domain/vehicle';

/** What the parts of the screen need in order to offer a public price. */
export interface PriceChoiceProps {
  fuelType: FuelType;
  currentPrice: FuelPrice | null;
  /** `write` saves the choice, whose amount is `price`. */
  onChoosePrice(price: Centavos, write: () => void): void;
  /** Moves the focus to the manual price. */
  onTypePrice(): void;
}

export const VEHICLE_TYPES = ['car', 'motorcycle'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

/** GNC is sold by the cubic metre, so for `gnc` every "litre" in a name means m³. */
export const FUEL_TYPES = ['regular', 'premium', 'diesel', 'gnc'] as const;
export type FuelType = (typeof FUEL_TYPES)[number];

/** A driver has at most one vehicle of each type, so `type` is the key and two phones merge without duplicates. */
export interface Vehicle {
  type: VehicleType;
  kmPerLitre: number;
  fuelType: FuelType;
}

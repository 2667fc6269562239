declare const centavosBrand: unique symbol;

/** An integer amount of money. Only this module creates one. */
export type Centavos = number & { readonly [centavosBrand]: true };

export const CENTAVOS_PER_PESO = 100;

/** The only place where money is rounded: to the nearest centavo, ties away from zero. */
export function roundToCentavos(centavos: number): Centavos {
  // The tolerance keeps a tie such as 1.005 × 100 = 100.49999999999999 from rounding down.
  const magnitude = Math.round(Math.abs(centavos) * (1 + 4 * Number.EPSILON));
  return (centavos < 0 ? 0 - magnitude : magnitude) as Centavos;
}

export const ZERO_CENTAVOS = roundToCentavos(0);

export function fromPesos(pesos: number): Centavos {
  return roundToCentavos(pesos * CENTAVOS_PER_PESO);
}

export function toPesos(amount: Centavos): number {
  return amount / CENTAVOS_PER_PESO;
}

export function sumMoney(amounts: readonly Centavos[]): Centavos {
  return amounts.reduce<number>((total, amount) => total + amount, 0) as Centavos;
}

export function subtractMoney(amount: Centavos, ...deductions: Centavos[]): Centavos {
  return (amount - sumMoney(deductions)) as Centavos;
}

export function clampToZero(amount: Centavos): Centavos {
  return amount > 0 ? amount : ZERO_CENTAVOS;
}

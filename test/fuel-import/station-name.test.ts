import { expect, test } from 'vitest';
import { formatCompanyName, formatProperName } from '../../server/fuel/station-name';

test.each([
  ', S.A. DE C.V.',
  ' SA DE CV',
  ' S. A. DE C. V. ',
  ', S,A, de C.V',
  ' S. A. P. I. DE C. V.',
  ',  S. DE R.L. DE C.V.',
  ' S.P.R. DE R.L.',
  ' S.R.L.',
  ' S.A.',
  ' SOCIEDAD COOPERATIVA DE CONSUMO',
])('the legal form "%s" is removed', (suffix) => {
  expect(formatCompanyName(`SERVICIO DEL NORTE${suffix}`)).toBe('Servicio del Norte');
});

test.each(['Gasolinera San Andrés', 'Servicio Santa Rosa', 'Grupo Scala'])(
  'no part of "%s" is taken for a legal form',
  (name) => {
    expect(formatCompanyName(name.toUpperCase())).toBe(name);
  },
);

test.each([
  ['ESTACIÓN  DE LA PEÑA Y ANEXAS', 'Estación de la Peña y Anexas'],
  ['GRUPO BP SIGLO XXI', 'Grupo BP Siglo XXI'],
  ['AV. JOSÉ E. URIBURU KM 3|', 'Av. José E. Uriburu Km 3'],
  ['"EL FARO"\u0000', 'El Faro'],
])('%j reads "%s"', (text, expectedName) => {
  expect(formatProperName(text)).toBe(expectedName);
});

test('a name is cut to 60 characters', () => {
  expect(formatCompanyName('A'.repeat(10_000))).toHaveLength(60);
});

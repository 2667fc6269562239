import { COUNTRIES, type CountryCode } from '../../domain/countries';
import { Text } from '../../ui/text';
import { useLocalization } from '../shared/use-localization';

const DATASETS: Record<CountryCode, { title: string; terms: string }> = {
  MX: {
    title: 'Estaciones de servicio y precios finales de gasolina y diésel',
    terms: 'datos.gob.mx, Libre Uso MX',
  },
  AR: { title: 'Precios en surtidor', terms: 'datos.energia.gob.ar, CC BY 4.0' },
};

export function SourceCredit() {
  const { messages, country } = useLocalization();
  const { title, terms } = DATASETS[country];
  return (
    <Text variant="caption" tone="secondary">
      {messages.fuel.credit(title, COUNTRIES[country].fuelFeed.publisher, terms)}
    </Text>
  );
}

import { useQuery } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import { type City, createCitySearch, loadCities } from '../../domain/stations/cities';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { ScreenBody } from '../../ui/screen-body';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { RouteFrame } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { useWriteAndGoBack } from '../shared/use-write';

const MAX_QUERY_LENGTH = 60;

export function FuelCityScreen() {
  const { title } = useLocalization().messages.fuel.city;
  return (
    <RouteFrame title={title}>
      <CitySearch />
    </RouteFrame>
  );
}

function CitySearch() {
  const { messages, country } = useLocalization();
  const cityMessages = messages.fuel.city;
  const { stations } = useServices();
  const writeAndGoBack = useWriteAndGoBack();
  const [query, setQuery] = useState('');
  const { data: searchCities } = useQuery({
    queryKey: ['citySearch', country],
    queryFn: async () => createCitySearch(await loadCities(country)),
    staleTime: Infinity,
  });
  const cities = searchCities?.(query);

  function chooseCity(city: City): void {
    writeAndGoBack(() => stations.chooseCity(city));
  }

  return (
    <ScreenBody>
      <TextField
        label={cityMessages.search}
        inputMode="search"
        autoFocus
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={setQuery}
      />
      <View>
        {cities?.map((city) => (
          <ListRow
            key={`${city.name}, ${city.state}`}
            title={city.name}
            subtitle={city.state}
            trailing={null}
            onPress={() => chooseCity(city)}
          />
        ))}
        {cities?.length === 0 && (
          <EmptyState icon={SearchX} title={cityMessages.noMatch} message={cityMessages.noMatchAdvice} />
        )}
      </View>
      <Text variant="caption" tone="secondary">
        {cityMessages.credit}
      </Text>
    </ScreenBody>
  );
}

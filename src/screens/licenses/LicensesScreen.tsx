import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import licenses from '../../../assets/licenses.json';
import { Header } from '../../ui/Header';
import { Icon } from '../../ui/Icon';
import { useScreenPadding } from '../../ui/layout';
import { Divider, ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useAppNavigation } from '../navigation';

type LicensedComponent = (typeof licenses.components)[number];

function LicenseSheet({ component, onClose }: { component: LicensedComponent; onClose(): void }) {
  return (
    <Sheet title={component.license} subtitle={component.name} hasCloseButton onClose={onClose}>
      {component.copyright !== '' && (
        <Text variant="label" style={styles.paragraph}>
          {component.copyright}
        </Text>
      )}
      <Text color="textSecondary" style={styles.paragraph}>
        {licenses.texts[component.textIndex]}
      </Text>
    </Sheet>
  );
}

export function LicensesScreen() {
  const navigation = useAppNavigation();
  const padding = useScreenPadding();
  const [openComponent, setOpenComponent] = useState<LicensedComponent | null>(null);

  return (
    <Screen
      header={<Header title="Licenses" onBack={navigation.goBack} />}
      isScrollable={false}
      overlay={
        openComponent && <LicenseSheet component={openComponent} onClose={() => setOpenComponent(null)} />
      }
    >
      <FlatList
        data={licenses.components}
        keyExtractor={({ name }) => name}
        initialNumToRender={20}
        contentContainerStyle={{ paddingBottom: padding.bottom }}
        ListHeaderComponent={
          <Text variant="lead" color="textSecondary" style={styles.paragraph}>
            Baby Monitor is built with these models, fonts and libraries. Thank you to the people who make
            them.
          </Text>
        }
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.license}
            trailing={<Icon icon={ChevronRight} />}
            onPress={() => setOpenComponent(item)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ paragraph: { marginVertical: spacing.xs } });

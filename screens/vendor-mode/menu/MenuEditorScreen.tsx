import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import ScrollablePending from '../../../components/ScrollablePending';
import type { ScreenProps } from '../../../navigation/types';
import { useOwnMenuQuery } from '../../../store/vendor-mode/ownMenuApi';
import AfterFirstPaint from '../AfterFirstPaint';
import OwnMenuList from './OwnMenuList';
import SectionSheet from './SectionSheet';

export default function MenuEditorScreen({ navigation }: ScreenProps<'MenuEditor'>) {
  const query = useOwnMenuQuery(undefined, { refetchOnMountOrArgChange: true });
  const menu = query.data;
  const [sheet, setSheet] = useState<{ sectionId?: string }>();
  const openSectionSheet = useCallback((sectionId?: string) => setSheet({ sectionId }), []);

  return (
    <Screen
      title="Menu"
      scroll={false}
      actions={
        menu &&
        menu.sections.length > 1 && (
          <IconButton
            icon={ArrowUpDown}
            label="Reorder sections"
            onPress={() => navigation.navigate('Reorder')}
          />
        )
      }
      footer={
        menu && (
          <View className="flex-row flex-wrap gap-2">
            <Button
              label="Add section"
              look="secondary"
              className="grow"
              onPress={() => openSectionSheet()}
            />
            <Button
              label="Add dish"
              icon={Plus}
              className="grow"
              onPress={() => navigation.navigate('ItemEditor')}
            />
          </View>
        )
      }
    >
      {menu ? (
        <AfterFirstPaint>
          <OwnMenuList menu={menu} refreshError={query.error} onEditSection={openSectionSheet} />
        </AfterFirstPaint>
      ) : (
        <ScrollablePending what="your menu" query={query} />
      )}
      {menu && sheet && (
        <SectionSheet
          menu={menu}
          section={menu.sections.find(section => section.id === sheet.sectionId)}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}

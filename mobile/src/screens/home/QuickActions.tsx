import Calculator from 'lucide-react-native/icons/calculator';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, SectionTitle, Text } from '../../components/ui/index.ts';
import { useAppNavigation } from '../../navigation/routes.ts';

const ACTIONS = [
  { route: 'AnnexA', icon: Calculator, labelKey: 'home.annexA' },
  { route: 'VoidedNcfs', icon: FileX, labelKey: 'home.voided' },
  { route: 'Import', icon: FileSpreadsheet, labelKey: 'home.import' },
  { route: 'MonthPackage', icon: FolderArchive, labelKey: 'home.package' },
] as const;

export function QuickActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View className="gap-2">
      <SectionTitle>{t('home.tools')}</SectionTitle>
      <View className="flex-row flex-wrap gap-2">
        {ACTIONS.map(({ route, icon, labelKey }) => (
          <Pressable
            key={route}
            role="button"
            onPress={() => navigation.navigate(route)}
            className="min-h-14 grow basis-[40%] flex-row items-center gap-1.5 rounded-row border border-hairline bg-card py-2 pl-3 pr-1 hover:bg-subtle active:bg-subtle"
          >
            <Icon icon={icon} tone="link" size={18} />
            <Text variant="label" className="flex-1">
              {t(labelKey)}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../src/ui/kit/button';
import { Text } from '../../src/ui/kit/text';
import { useTheme } from '../../src/ui/theme';

/** The navigation bar, which iOS draws on the phone. */
export function StackHeader({ back, navigation, options }: NativeStackHeaderProps) {
  const { colors } = useTheme();
  const { headerTitle, headerShadowVisible, headerRight } = options;
  const style = {
    paddingTop: useSafeAreaInsets().top,
    background: colors.background,
    borderColor: headerShadowVisible ? colors.separator : undefined,
  };
  return (
    <div className="stack-header" style={style}>
      <div>
        {back && (
          <IconButton label="Back" icon={ChevronLeft} size={30} onPress={navigation.goBack} />
        )}
      </div>
      {typeof headerTitle === 'string' && headerTitle !== '' ? (
        <Text role="heading" variant="headline" numberOfLines={1}>
          {headerTitle}
        </Text>
      ) : (
        <div />
      )}
      <div>{headerRight?.({ canGoBack: Boolean(back) })}</div>
    </div>
  );
}

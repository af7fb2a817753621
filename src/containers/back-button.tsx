import ArrowLeft from '@lucide/icons/icons/arrow-left';

import { useAppNavigation } from '../navigation/routes';
import { IconButton } from '../ui/button';

export function BackButton({ variant }: { variant?: 'secondary' }) {
  const navigation = useAppNavigation();
  return <IconButton icon={ArrowLeft} label="Back" variant={variant} onPress={navigation.goBack} />;
}

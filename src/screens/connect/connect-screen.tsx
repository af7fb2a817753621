import WifiOff from '@lucide/icons/icons/wifi-off';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ScreenScroll } from '../../containers/screen';
import { acceptBundledCatalog, retryFirstLoad } from '../../state/catalog/load-catalog';
import { useApp } from '../../state/use-app';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { LAYOUT_STYLES } from '../../ui/layout';

/** The first launch, with no network and no cached catalog. */
export function ConnectScreen() {
  const app = useApp();
  return (
    <SafeAreaView role="main" style={LAYOUT_STYLES.fill}>
      <ScreenScroll>
        <EmptyState
          icon={WifiOff}
          headingLevel={1}
          title="Connect once to download recipes"
          message="After that, everything works offline. You can also start now with the recipes that came with the app."
        >
          <Button
            variant="primary"
            size="large"
            label="Retry"
            style={{ minWidth: 200 }}
            onPress={() => void retryFirstLoad(app)}
          />
          <Button
            size="large"
            label="Use built-in recipes"
            style={{ minWidth: 200 }}
            onPress={() => void acceptBundledCatalog(app)}
          />
        </EmptyState>
      </ScreenScroll>
    </SafeAreaView>
  );
}

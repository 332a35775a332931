import { createNavigationContainerRef } from '@react-navigation/native';
import { createRoot, type Root } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { memoize } from '../src/lib/memoize';
import { openOpSqlite } from '../src/phone/op-sqlite';
import type { Ports } from '../src/ports/ports';
import type { Routes } from '../src/screens/routes';
import { App } from '../src/shell/app';
import { createDevBackup } from './backup/dev-backup';
import { waitForDatabaseFiles } from './database-files';
import { devContacts } from './dev-contacts';
import { DevControls } from './dev-controls';
import { createDevDevice } from './dev-device';
import { devPickers } from './dev-pickers';
import { acquireTabLock, applyPendingReset } from './phone-storage';
import { createPseudoTranslator } from './pseudo-language';
import { loadSampleBooks } from './sample-books/load-sample-books';
import { createDevSecurity } from './security/dev-security';
import { createDevSharing } from './sharing/dev-sharing';

function createRootById(id: string): Root {
  const container = document.getElementById(id);
  if (!container) throw new Error(`index.html has no element with id "${id}"`);
  return createRoot(container);
}

export async function startDevApp(): Promise<void> {
  const appRoot = createRootById('root');
  const showMessage = (message: string): void => appRoot.render(<p className="page-message">{message}</p>);

  await acquireTabLock(() => showMessage('Fish Ledger is already open in another tab. Close that tab to go on here.'));
  await waitForDatabaseFiles();
  const reset = await applyPendingReset();
  const device = createDevDevice();
  if (reset === 'sampleBooks') {
    await loadSampleBooks(openOpSqlite, device.clock.getTime(), (fraction) =>
      showMessage(`Writing the sample books: ${Math.round(fraction * 100)}%`),
    );
  }

  const sharing = createDevSharing(device.lifecycle);
  const backup = await createDevBackup(device);
  const security = await createDevSecurity(device);
  const ports: Ports = {
    ...device,
    openDatabase: openOpSqlite,
    crypto,
    contacts: devContacts,
    pickers: devPickers,
    sharing: sharing.port,
    backup: backup.ports,
    security: security.ports,
    privacyPolicyUrl: 'https://example.com/privacy',
  };

  // Off by default in a browser. As on a phone, it takes inactive tabs out of the layout and the focus order.
  enableScreens();
  const navigationRef = createNavigationContainerRef<Routes>();

  function renderApp(usesPseudoLanguage: boolean): void {
    const getTranslator = usesPseudoLanguage ? memoize(createPseudoTranslator) : undefined;
    appRoot.render(
      <App
        ports={ports}
        getTranslator={getTranslator}
        phoneLanguageTags={navigator.languages}
        navigationRef={navigationRef}
      />,
    );
  }

  renderApp(false);
  createRootById('dev-controls').render(
    <DevControls device={device} onPseudoLanguageChange={renderApp} navigationRef={navigationRef}>
      {sharing.controls}
      {backup.controls}
      {security.controls}
    </DevControls>,
  );
}

import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../support/render-app';
import { createVersion1Phone } from './fixtures';

/** Returns version 1 books on which `beforeAlter` runs before each ALTER statement. */
async function createInterceptedPhone(beforeAlter: () => Promise<void>) {
  const phone = await createVersion1Phone();
  async function openDatabase(fileName: string) {
    const driver = await phone.openDatabase(fileName);
    async function query(statement, parameters) {
      if (statement.startsWith('ALTER')) await beforeAlter();
      return driver.query(statement, parameters);
    }
    return { ...driver, query };
  }
  return { ...phone, openDatabase };
}

test('an upgrade shows its progress', async () => {
  renderApp(await createInterceptedPhone(() => new Promise(() => {})));
  const progressBar = await screen.findByRole('progressbar', { name: 'Updating your books' });
  expect(progressBar.props['aria-valuenow']).toBeGreaterThan(0);
});

describe('a failed upgrade', () => {
  beforeEach(async () => {
    renderApp(await createInterceptedPhone(jest.fn().mockRejectedValueOnce(new Error('Step failed'))));
    await screen.findByText('The update could not finish');
  });

  test('says that the books are whole', () => {
    expect(screen.getByText(/^Your books are whole/)).toBeVisible();
  });

  test('does not offer to set the books aside', () => {
    expect(screen.queryByText(/Set aside/)).toBeNull();
  });

  test('finishes on a retry', async () => {
    await pressControl('Try again');
    expect(await screen.findByText('₹10,720')).toBeVisible();
  });
});

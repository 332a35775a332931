import type { Violation } from '../../src/domain/violation';

export async function expectViolation(command: Promise<unknown>, code: Violation['code'], field?: string) {
  await expect(command).rejects.toMatchObject({ violation: { code }, ...(field === undefined ? {} : { field }) });
}

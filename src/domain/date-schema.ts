import * as v from 'valibot';
import { isValidDate } from './date';

export const DATE_SCHEMA = v.pipe(v.string(), v.check(isValidDate));

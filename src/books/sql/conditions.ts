/** Over a row of `entry`. */
export const IS_ACTIVE_SALE = `kind = 'sale' AND voidReason IS NULL`;

/** Over a row of `waitingBill`. It is the condition of the partial index `waitingBill_open`. */
export const IS_WAITING = 'saleId IS NULL AND dropReason IS NULL';

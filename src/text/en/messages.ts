export const MESSAGES_MESSAGES = {
  slip: {
    discount: 'Discount {amount}',
    roundOff: 'Round off {amount}',
    due: 'Due {date}',
    oldBalance: 'Old balance {balance}',
    thisBill: '+ This bill {amount}',
    paid: '− Paid {amount} ({method})',
    credit: '− {title} {amount}',
    debit: '+ {title} {amount}',
    newBalance: '= New balance {balance}',
    balanceNow: 'Balance now, after later entries: {balance}',
    payByUpi: 'Pay by UPI: {upiId}',
  },
  reminder: {
    greeting: 'Dear {name},',
    overdue: 'A gentle reminder that {amount} is overdue:',
    dueToday: 'A gentle reminder that {amount} is due today:',
    debit: '{title}, {date}: {amount}',
    moreDebits: '{count, plural, one {and {n} more: {amount}} other {and {n} more: {amount}}}',
    closing: 'Kindly pay when you can. Thank you.',
  },
} as const;

export const CLOSING_STEPS = ['ALTER TABLE dayClose ADD COLUMN countedOn TEXT CHECK (countedOn > date)'];

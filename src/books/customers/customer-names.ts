// SQL expressions over a row of the `customer` table, which the query must not alias.

/** The name as the owner sees it: "Ravi #12" while another customer has the same name, and otherwise "Ravi". */
export const DISTINCT_NAME = `iif(
  EXISTS (SELECT 1 FROM customer namesake WHERE namesake.nameKey = customer.nameKey AND namesake.id <> customer.id),
  customer.name || ifnull(' #' || customer.customerNumber, ''), customer.name)`;

/** A JSON array with the `CustomerAlias` of each customer who was merged into this one, or NULL if none was. */
export const ALIASES_JSON = `iif(customer.id NOT IN (SELECT customerId FROM mergedCustomer), NULL, (
  SELECT json_group_array(json_object('name', merged.name, 'phone', merged.phone))
  FROM mergedCustomer merged WHERE merged.customerId = customer.id))`;

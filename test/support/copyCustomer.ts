/** Adds copies of a customer in one statement. */
export function copyCustomer(connection, { id }, count) {
  return connection.query(
    `INSERT INTO customer SELECT copy.* FROM customer c,
       (SELECT gen_random_uuid() AS key FROM generate_series(1, $2)) fresh,
       jsonb_populate_record(c, jsonb_build_object('id', key, 'code', key)) copy
     WHERE c.id = $1`,
    [id, count],
  );
}

export const OPS = Number(process.env.SIMULATION_OPS ?? 800);
export const SEED = process.env.SIMULATION_SEED ?? '1';
export const IS_LONG = OPS >= 10_000;

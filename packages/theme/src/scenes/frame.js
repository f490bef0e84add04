// A wide crop keeps y 53 to 347 and a square one keeps x 160 to 560, so what matters lies there.

export const WIDTH = 720;
export const HEIGHT = 400;
export const HORIZON = 172;
export const WATERLINE = 258;

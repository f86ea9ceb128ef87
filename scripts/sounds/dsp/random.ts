export interface Random {
  getUniform(min: number, max: number): number;
  /** Uniform on a logarithmic scale, as suits frequencies and amplitudes. */
  getLogUniform(min: number, max: number): number;
}

/** A xorshift32 generator. The same `seed` always gives the same sequence. */
export function createRandom(seed: string): Random {
  let state = [...seed].reduce(
    (hash, character) => Math.imul(hash, 31) + character.charCodeAt(0),
    0x9e3779b9,
  );

  function getUniform(min: number, max: number) {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return min + ((max - min) * (state >>> 0)) / 2 ** 32;
  }

  return { getUniform, getLogUniform: (min, max) => Math.exp(getUniform(Math.log(min), Math.log(max))) };
}

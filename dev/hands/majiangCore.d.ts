/** The part of the untyped package that the comparison uses. */
declare module '@kobalab/majiang-core' {
  export interface HuleResult {
    /** Absent without a yaku. `fanshu` is "*" for a yakuman. */
    hupai?: { name: string; fanshu: number | string }[];
    fu?: number;
    fanshu?: number;
    damanguan?: number;
    defen: number;
    /** The change of each seat's points, East first. */
    fenpei?: number[];
  }

  const Majiang: {
    rule(overrides: Record<string, boolean>): object;
    Shoupai: { fromString(notation: string): object };
    Util: {
      hule(hand: object, ronTile: string | null, parameters: object): HuleResult;
      hule_param(parameters: Record<string, unknown>): object;
    };
  };
  export default Majiang;
}

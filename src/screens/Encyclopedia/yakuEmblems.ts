import type { LucideIcon } from 'lucide-react-native';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Earth from 'lucide-react-native/icons/earth';
import Flower from 'lucide-react-native/icons/flower';
import Hand from 'lucide-react-native/icons/hand';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Swords from 'lucide-react-native/icons/swords';
import Waves from 'lucide-react-native/icons/waves';
import Zap from 'lucide-react-native/icons/zap';

import type { YakuId } from '../../scoring/yaku/yakuIds';

/** The notation of a few typical tiles, or an icon for a yaku that any tiles can have. */
export const YAKU_EMBLEMS: Record<YakuId, string | LucideIcon> = {
  riichi: Megaphone,
  doubleRiichi: ChevronsUp,
  ippatsu: Zap,
  menzenTsumo: Hand,
  haitei: Moon,
  houtei: Waves,
  rinshan: Flower,
  chankan: Swords,
  tenhou: Sun,
  chiihou: Earth,
  yakuhai: 'RRR',
  tanyao: '2m5p8s',
  pinfu: '456s',
  iipeikou: '345p',
  sanshokuDoujun: '3m3p3s',
  toitoi: '777s',
  chiitoitsu: '77p',
  ittsu: '159p',
  chanta: '1m9pW',
  sanankou: '222m',
  shousangen: 'WhGR',
  honroutou: '1m9sN',
  sanshokuDoukou: '7m7p7s',
  sankantsu: '222p',
  honitsu: '37sW',
  junchan: '1m9p1s',
  ryanpeikou: '234m',
  chinitsu: '258p',
  suuankou: '444p',
  kokushi: '1p9sR',
  daisangen: 'WhGR',
  shousuushii: 'ESW',
  tsuuiisou: 'EGR',
  ryuuiisou: '28sG',
  chinroutou: '9m1p9s',
  chuuren: '159m',
  daisuushii: 'SWN',
  suukantsu: 'NNN',
};

import type { PreparedPhoto } from './preparePhoto';
import { COORDINATE_SCALE, READING_JSON_SCHEMA } from './reading';

const INSTRUCTIONS = `Read the tiles of one riichi mahjong hand from a photo.

Tiles to report
- The hand is one row across the middle of the photo, usually 13 to 17 tiles plus a winning tile. Called sets belong to it; they may stand slightly apart and have one sideways tile.
- Report each face-up tile of the hand exactly once, from left to right. Tiles may be upside down.
- Ignore face-down tiles, walls, discard piles, other players' tiles and the reference sheet.
- Report what is visible. Never add, drop or change a tile to make a winning hand.
- If the photo shows no hand, return an empty list.

code
- Use the labels of the reference sheet. Colours and lettering vary between sets.
- 1m to 9m are characters: read the numeral above 萬. Five is 五 or 伍.
- 1p to 9p are circles and 1s to 9s are bamboo. Count the circles or sticks of every tile in the enlarged halves, then compare their arrangement with the sheet. 1s is a bird.
- 0m, 0p and 0s are red fives, whose whole design is red. A five that is only partly red is 5m, 5p or 5s.
- E is 東, S is 南, W is 西, N is 北, G is 發 and R is 中.
- Wh is the white dragon: a blank face or an empty frame. It is a tile, not a gap or a tile's back. Adjacent ones look like one blank strip, so count them by its width.

zone
- "draw": a single tile set apart to the right of the row.
- "discard": a single tile set apart above the row.
- "hand": every other tile, including a single tile just below or to the left of the row. If no tile is set apart, every tile is "hand".

confidence
- The probability, from 0 to 1, that the code is right. Lower it for blur, glare, a partly hidden tile or an uncertain count.

left, top, right, bottom
- The tile's edges in the whole photo, as integers from 0 to ${COORDINATE_SCALE} measured from its top left corner.

Answer with one JSON object, without whitespace or other text, that matches this schema:
${JSON.stringify(READING_JSON_SCHEMA)}`;

type ContentPart =
  { type: 'text'; text: string } | { type: 'image_url'; image_url: { url: string } };

function createImageParts(caption: string, image: Buffer, format: 'png' | 'jpeg'): ContentPart[] {
  const url = `data:image/${format};base64,${image.toString('base64')}`;
  return [
    { type: 'text', text: caption },
    { type: 'image_url', image_url: { url } },
  ];
}

/** Returns the content of the user message. Some chat templates have no system role. */
export function createPrompt(referenceSheet: Buffer, photo: PreparedPhoto): ContentPart[] {
  return [
    { type: 'text', text: INSTRUCTIONS },
    ...createImageParts('Reference sheet, with the code below each tile:', referenceSheet, 'png'),
    ...createImageParts('The whole photo:', photo.whole, 'jpeg'),
    ...createImageParts('Its left half, enlarged:', photo.leftHalf, 'jpeg'),
    ...createImageParts(
      'Its right half, enlarged. The halves overlap, so count the tiles in the whole photo:',
      photo.rightHalf,
      'jpeg',
    ),
  ];
}

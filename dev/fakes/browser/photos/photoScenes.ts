/** SVG markup of the scenes that the simulated camera sees, in a view box of 800 × 600. */

const PRODUCT_COLORS = ['#F7F4EC', '#3E7CB1', '#E4572E', '#F2C14E', '#4C956C', '#DCEBF5'];

function createRect(x: number, y: number, width: number, height: number, fill: string, radius = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

function createText(x: number, y: number, size: number, fill: string, text: string) {
  const font = `font-family="sans-serif" font-weight="bold" font-size="${size}"`;
  return `<text x="${x}" y="${y}" ${font} fill="${fill}" text-anchor="middle">${text}</text>`;
}

function repeatShapes(count: number, createShapes: (index: number) => string[]): string {
  return Array.from({ length: count }, (_, index) => createShapes(index).join('')).join('');
}

function getProductColor(index: number): string {
  return PRODUCT_COLORS[index % PRODUCT_COLORS.length] ?? 'white';
}

function createShelves(variant: number): string {
  const shelves = repeatShapes(4, (row) => {
    const shelfY = 128 + row * 146;
    const products = repeatShapes(14, (column) => {
      const product = Math.floor(column / 3) + row * 2 + variant;
      const isSoldOut = (column + row * 5 + variant * 3) % 19 === 7;
      const x = 14 + column * 56;
      const height = 72 + (product % 3) * 16;
      if (isSoldOut) return [];
      return [
        createRect(x + 14, shelfY - height - 8, 20, 10, getProductColor(product + 1), 2),
        createRect(x, shelfY - height, 48, height, getProductColor(product), 7),
        createRect(x, shelfY - height * 0.62, 48, height * 0.36, getProductColor(product + 1)),
        createRect(x + 38, shelfY - height, 10, height, '#00000018', 5),
      ];
    });
    const priceTags = repeatShapes(5, (index) => [
      createRect(60 + index * 160, shelfY + 2, 56, 18, '#FFE66D', 2),
      createText(88 + index * 160, shelfY + 16, 13, '#333', `${24 + index * 9 + row * 7},90`),
    ]);
    const shadow = createRect(0, shelfY + 22, 800, 14, '#00000030');
    return [products, createRect(0, shelfY, 800, 22, '#E9ECEE'), shadow, priceTags];
  });
  return createRect(0, 0, 800, 600, '#66737B') + shelves;
}

const storefront = [
  createRect(0, 0, 800, 600, '#D9C5A7'),
  repeatShapes(5, (index) => [createRect(50 + index * 150, -20, 100, 90, '#6F8FA0', 4)]),
  createRect(40, 100, 720, 430, '#2F3B40'),
  createRect(30, 96, 740, 84, '#1F6B52', 4),
  createText(400, 154, 44, '#FFF', 'HOŞ GELDİNİZ'),
  repeatShapes(2, (index) => [
    createRect(60 + index * 460, 230, 220, 270, '#F6E7BF'),
    createRect(302 + index * 100, 230, 96, 300, '#B7D6DE'),
    createRect(384 + index * 26, 360, 6, 70, '#2F3B40', 3),
    repeatShapes(12, (item) => {
      const x = 76 + index * 460 + (item % 4) * 50;
      const y = 270 + Math.floor(item / 4) * 76;
      return [
        createRect(x, y, 38, 50, getProductColor(item + index), 5),
        createRect(x - 6, y + 50, 50, 6, '#8B6B4A'),
      ];
    }),
  ]),
  repeatShapes(16, (index) => [
    createRect(16 + index * 48, 178, 48, 62, index % 2 ? '#F7F4EC' : '#C8452F', 10),
  ]),
  createRect(0, 530, 800, 70, '#A7A7A2'),
  createRect(300, 534, 200, 30, '#55504A', 4),
].join('');

const RECEIPT_LINES = [
  ['SÜT 1 L', '42,50'],
  ['YOĞURT', '68,90'],
  ['EKMEK', '15,00'],
  ['PEYNİR', '119,50'],
  ['TOPLAM', '245,90'],
] as const;

const receipt = [
  repeatShapes(6, (index) => [
    createRect(0, index * 100, 800, 100, index % 2 ? '#A67C52' : '#9A7048'),
  ]),
  '<g transform="rotate(-5 400 300)">',
  createRect(258, 48, 300, 520, '#00000033'),
  createRect(250, 40, 300, 520, '#FBFAF6'),
  createText(400, 100, 26, '#333', 'SATIŞ FİŞİ'),
  createText(400, 130, 15, '#666', 'FİŞ NO 0142 · KASA 3'),
  ...RECEIPT_LINES.flatMap(([name, price], index) => [
    createText(320, 196 + index * 46, 18, '#333', name),
    createText(490, 196 + index * 46, 18, '#333', price),
  ]),
  createRect(276, 351, 248, 2, '#999'),
  repeatShapes(28, (index) => [createRect(290 + index * 8, 440, 2 + (index ** 2 % 5), 64, '#333')]),
  '</g>',
].join('');

const corridor = createRect(0, 0, 800, 600, '#E3E0D8') + createRect(0, 540, 800, 60, '#8D9194');

const extinguisher = [
  corridor,
  createRect(270, 40, 260, 70, '#C62828', 6),
  createText(400, 86, 28, '#FFF', 'YANGIN TÜPÜ'),
  createRect(352, 222, 130, 300, '#00000022', 44),
  createRect(384, 168, 32, 56, '#B8BCC0', 4),
  createRect(335, 210, 130, 300, '#D32F2F', 44),
  createRect(350, 240, 12, 240, '#FFFFFF44', 6),
  createRect(335, 310, 130, 110, '#F7F4EC'),
  createText(400, 360, 30, '#333', 'ABC'),
  createText(400, 394, 20, '#333', '6 kg'),
  '<path d="M470 142 392 168h82M384 190c-100 0-92 110-88 240" fill="none" stroke="#222" stroke-width="13" stroke-linecap="round"/>',
  '<circle cx="400" cy="196" r="14" fill="#7BC47F" stroke="#FFF" stroke-width="5"/>',
].join('');

const fireExit = [
  corridor,
  createRect(290, 30, 220, 66, '#16834A', 6),
  createText(400, 75, 30, '#FFF', 'ACİL ÇIKIŞ'),
  createRect(190, 120, 420, 420, '#4A5257'),
  repeatShapes(2, (index) => [
    createRect(204 + index * 198, 134, 194, 406, '#98A3A9'),
    createRect(264 + index * 198, 180, 74, 120, '#CFE6EE', 6),
    createRect(224 + index * 198, 356, 154, 18, '#C62828', 9),
  ]),
  createRect(660, 280, 56, 56, '#C62828', 6),
  createRect(674, 296, 28, 24, '#FFF', 2),
].join('');

export const PHOTO_SCENES = {
  shelves: createShelves(0),
  chiller: createShelves(3),
  receipt,
  storefront,
  extinguisher,
  fireExit,
};

import { IDENTITY_EDIT, isIdentityEdit, moveCropArea, moveCropCorner, rotateEdit } from '@/domain/crop';

const crop = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };

describe('moveCropCorner', () => {
  test.each([
    ['topLeft', { x: 0.375, y: 0.375, width: 0.375, height: 0.375 }],
    ['topRight', { x: 0.25, y: 0.375, width: 0.625, height: 0.375 }],
    ['bottomLeft', { x: 0.375, y: 0.25, width: 0.375, height: 0.625 }],
    ['bottomRight', { x: 0.25, y: 0.25, width: 0.625, height: 0.625 }],
  ] as const)('moves %s and keeps the opposite corner', (corner, expected) => {
    expect(moveCropCorner(crop, corner, { x: 0.125, y: 0.125 })).toEqual(expected);
  });

  test('stops at the edges of the image', () => {
    expect(moveCropCorner(crop, 'topRight', { x: 2, y: -2 })).toEqual({ x: 0.25, y: 0, width: 0.75, height: 0.75 });
  });

  test('stops before the opposite corner', () => {
    expect(moveCropCorner(crop, 'topRight', { x: -2, y: 2 })).toEqual({
      x: 0.25,
      y: 0.6875,
      width: 0.0625,
      height: 0.0625,
    });
  });
});

test('moveCropArea keeps the size at the edges of the image', () => {
  expect(moveCropArea(crop, { x: 2, y: -2 })).toEqual({ x: 0.5, y: 0, width: 0.5, height: 0.5 });
});

test('rotateEdit moves a top-left area to the top right', () => {
  const edit = rotateEdit({ rotationDegrees: 0, crop: { x: 0, y: 0, width: 0.5, height: 0.25 } });

  expect(edit).toEqual({ rotationDegrees: 90, crop: { x: 0.75, y: 0, width: 0.25, height: 0.5 } });
});

test.each([
  { name: 'four rotations', edit: rotateEdit({ ...IDENTITY_EDIT, rotationDegrees: 270 }), expected: true },
  { name: 'one rotation', edit: rotateEdit(IDENTITY_EDIT), expected: false },
  { name: 'a crop', edit: { ...IDENTITY_EDIT, crop }, expected: false },
])('isIdentityEdit is $expected after $name', ({ edit, expected }) => {
  expect(isIdentityEdit(edit)).toBe(expected);
});

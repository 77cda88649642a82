import type {
  AlphaType,
  BlendMode,
  BlurStyle,
  ColorType,
  FilterMode,
  MipmapMode,
  PaintStyle,
  PointMode,
  StrokeCap,
  TileMode,
  VertexMode,
} from '@shopify/react-native-skia';

// Importing the enums as values would load React Native, and the drawing code also runs in Node.
// The compiler checks each number against its enum member.
export const ALPHA_TYPE_OPAQUE: AlphaType.Opaque = 1;
export const BLEND_MODE_DESTINATION_OUT: BlendMode.DstOut = 8;
export const BLEND_MODE_MODULATE: BlendMode.Modulate = 13;
export const BLEND_MODE_SOURCE_IN: BlendMode.SrcIn = 5;
export const BLUR_STYLE_NORMAL: BlurStyle.Normal = 0;
export const COLOR_TYPE_RGBA: ColorType.RGBA_8888 = 4;
export const FILTER_MODE_LINEAR: FilterMode.Linear = 1;
export const MIPMAP_MODE_NONE: MipmapMode.None = 0;
export const PAINT_STYLE_STROKE: PaintStyle.Stroke = 1;
export const POINT_MODE_LINES: PointMode.Lines = 1;
export const STROKE_CAP_ROUND: StrokeCap.Round = 1;
export const TILE_MODE_CLAMP: TileMode.Clamp = 0;
export const VERTEX_MODE_TRIANGLES: VertexMode.Triangles = 0;

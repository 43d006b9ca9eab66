"""Draw the app's icons and splash images into frontend/assets."""

from pathlib import Path

from PIL import Image, ImageDraw

OUTPUT_DIRECTORY = Path(__file__).resolve().parents[2] / "frontend" / "assets"
# Pillow does not antialias shapes, so masks are drawn at this size and reduced.
CANVAS_SIZE = 4096
ICON_SIZE = 1024
CURVE_STEP_COUNT = 200
PRIMARY_COLOR = "#2D5AF0"

Point = tuple[float, float]


def sample_cubic_curve(start: Point, first: Point, second: Point, end: Point) -> list[Point]:
    points = []
    for step in range(CURVE_STEP_COUNT + 1):
        t = step / CURVE_STEP_COUNT
        weights = ((1 - t) ** 3, 3 * (1 - t) ** 2 * t, 3 * (1 - t) * t**2, t**3)
        terms = list(zip(weights, (start, first, second, end), strict=True))
        x = sum(weight * point[0] for weight, point in terms)
        y = sum(weight * point[1] for weight, point in terms)
        points.append((x, y))
    return points


def draw_shield_mask(height_ratio: float) -> Image.Image:
    """Draw a centred shield with a beacon cut out. Coordinates are in shield heights."""
    scale = CANVAS_SIZE * height_ratio

    def project_point(x: float, y: float) -> Point:
        return CANVAS_SIZE / 2 + x * scale, CANVAS_SIZE / 2 + y * scale

    def get_beacon_bounds(radius: float) -> list[Point]:
        return [project_point(-radius, -0.04 - radius), project_point(radius, -0.04 + radius)]

    right_edge = [
        (0.0, -0.48),
        (0.385, -0.335),
        *sample_cubic_curve((0.385, -0.335), (0.41, -0.325), (0.42, -0.31), (0.42, -0.285)),
        *sample_cubic_curve((0.42, -0.03), (0.42, 0.23), (0.24, 0.45), (0.0, 0.52)),
    ]
    outline = right_edge + [(-x, y) for x, y in reversed(right_edge)]
    mask = Image.new("L", (CANVAS_SIZE, CANVAS_SIZE))
    draw = ImageDraw.Draw(mask)
    draw.polygon([project_point(x, y) for x, y in outline], fill=255)
    draw.ellipse(get_beacon_bounds(0.075), fill=0)
    for radius in (0.19, 0.305):
        for angle in (0, 180):
            bounds = get_beacon_bounds(radius)
            draw.arc(bounds, angle - 45, angle + 45, fill=0, width=round(0.058 * scale))
    return mask


def fill_mask(mask: Image.Image, color: str, size: int = ICON_SIZE) -> Image.Image:
    image = Image.new("RGBA", (size, size), color)
    image.putalpha(mask.resize((size, size), Image.Resampling.BOX))
    return image


def draw_app_icon() -> Image.Image:
    icon = Image.new("RGBA", (ICON_SIZE, ICON_SIZE), PRIMARY_COLOR)
    icon.alpha_composite(fill_mask(draw_shield_mask(0.66), "white"))
    # The App Store rejects an icon with an alpha channel.
    return icon.convert("RGB")


def draw_splash(shield_color: str, circle_color: str) -> Image.Image:
    circle_mask = Image.new("L", (CANVAS_SIZE, CANVAS_SIZE))
    ImageDraw.Draw(circle_mask).ellipse((0, 0, CANVAS_SIZE - 1, CANVAS_SIZE - 1), fill=255)
    splash = fill_mask(circle_mask, circle_color)
    splash.alpha_composite(fill_mask(draw_shield_mask(0.54), shield_color))
    return splash


def main() -> None:
    images = {
        "icon.png": draw_app_icon(),
        # Launchers can crop everything outside the central 66 of an adaptive icon's 108 dp.
        "adaptive-icon.png": fill_mask(draw_shield_mask(0.44), "white"),
        "notification-icon.png": fill_mask(draw_shield_mask(0.9), "white", size=96),
        "splash-light.png": draw_splash(PRIMARY_COLOR, "#EAEFFE"),
        "splash-dark.png": draw_splash("#93ACFF", "#22315C"),
    }
    for file_name, image in images.items():
        image.save(OUTPUT_DIRECTORY / file_name, optimize=True)


if __name__ == "__main__":
    main()

<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">@color/sunrise</color>
    <color name="widget_surface">#192343</color>
    <color name="widget_on_surface">#E9ECF8</color>
    <color name="widget_on_surface_variant">#B0B9D8</color>
    <color name="widget_primary">#FF9F5C</color>
</resources>

<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="night">#0E1630</color>
    <color name="night_raised">#2A3560</color>
    <color name="sunrise">#FF8A3D</color>
    <!-- Dark enough for text on a light dialog. -->
    <color name="accent">#A84300</color>
    <color name="widget_surface">#FFFFFF</color>
    <color name="widget_on_surface">#141C36</color>
    <color name="widget_on_surface_variant">#4C5573</color>
    <color name="widget_primary">#B34700</color>
</resources>

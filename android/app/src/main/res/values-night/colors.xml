<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">@color/sunrise</color>
</resources>

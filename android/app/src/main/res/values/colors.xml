<resources>
    <color name="hero">#073B3E</color>
    <color name="primary">#0A7373</color>
</resources>

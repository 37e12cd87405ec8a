<resources>
    <string name="app_name">EvFuel</string>
    <string name="widget_fuel">Fuel prices</string>
    <string name="widget_charge">Chargers</string>
    <string name="widget_combined">Fuel and chargers</string>
    <string name="widget_description">Up to three of your favorite stations</string>
    <string name="widget_open_app">Open the app to see your favorites here.</string>
</resources>

<resources>
    <string name="app_name">주유충전</string>
    <string name="widget_fuel">주유소 가격</string>
    <string name="widget_charge">충전소</string>
    <string name="widget_combined">주유소와 충전소</string>
    <string name="widget_description">즐겨찾기를 세 곳까지 보여 줍니다</string>
    <string name="widget_open_app">앱을 열면 즐겨찾기가 여기에 표시됩니다.</string>
</resources>

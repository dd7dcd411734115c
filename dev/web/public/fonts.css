@import '/vendor/roboto/400.css';
@import '/vendor/roboto/500.css';
@import '/vendor/roboto/700.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('/vendor/icons/MaterialDesignIcons.ttf');
}

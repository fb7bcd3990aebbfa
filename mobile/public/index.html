<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
    <style>
      /* react-native-web lays the app out in a full-height root, and scrolls inside it. */
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* expo-camera mirrors a webcam's preview, which shows an invoice's text backward. */
      video {
        transform: none !important;
      }
    </style>
  </head>
  <body>
    <noscript>Activa JavaScript para usar Cuadre.</noscript>
    <div id="root"></div>
  </body>
</html>

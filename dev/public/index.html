<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover"
    />
    <title>Cutleaf</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        --inset-top: env(safe-area-inset-top);
        --inset-bottom: env(safe-area-inset-bottom);
      }
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
      }
      #root {
        display: flex;
        width: 100%;
        height: 100%;
        background: #fff;
        /* Clips the app and positions its fixed elements relative to the frame. */
        contain: paint;
        user-select: none;
        -webkit-tap-highlight-color: transparent;
      }

      /* react-native-web ignores `thumbColor` while a Switch is on. */
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }

      /* The element whose padding react-native-safe-area-context reports as the insets. */
      body > [style*='safe-area-inset'] {
        padding-top: var(--inset-top) !important;
        padding-bottom: var(--inset-bottom) !important;
      }

      /* The camera cutout and the home indicator, which vanish with their insets. */
      #root::before,
      #root::after {
        content: '';
        position: absolute;
        z-index: 1;
        left: calc(50% - 60px);
        width: 120px;
        border-radius: 16px;
        background: #1c1c1e;
        pointer-events: none;
      }
      #root::before {
        top: calc(var(--inset-top) * 0.22);
        height: calc(var(--inset-top) * 0.64);
      }
      #root::after {
        bottom: calc(var(--inset-bottom) * 0.25);
        height: calc(var(--inset-bottom) * 0.15);
      }

      @media (pointer: fine) and (min-width: 500px), (pointer: none) and (min-width: 500px) {
        :root {
          --inset-top: 47px;
          --inset-bottom: 34px;
        }
        body {
          background: #e4e8e2;
        }
        #root {
          width: 390px;
          height: min(844px, 100% - 40px);
          border-radius: 44px;
          box-shadow:
            0 0 0 10px #1c1c1e,
            0 20px 60px rgb(0 0 0 / 35%);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

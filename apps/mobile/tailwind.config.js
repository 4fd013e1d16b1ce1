const { darkColors, lightColors } = require("./lib/theme/colors");

function buildVariables(colors) {
  return Object.fromEntries(
    Object.entries(colors).map(([token, hex]) => {
      const channels = hex.match(/\w\w/g).map(pair => parseInt(pair, 16));
      return [`--${token}`, channels.join(" ")];
    }),
  );
}

module.exports = {
  presets: [require("nativewind/preset")],
  content: ["./{app,components,lib}/**/*.{ts,tsx}"],
  // Each weight of Inter is its own font family on a phone.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(
        Object.keys(lightColors).map(token => [
          token,
          `rgb(var(--${token}) / <alpha-value>)`,
        ]),
      ),
    },
    fontSize: {
      sm: ["13px", "18px"],
      base: ["15px", "21px"],
      lg: ["17px", "23px"],
      xl: ["20px", "26px"],
      "2xl": ["28px", "34px"],
      "3xl": ["38px", "46px"],
    },
    extend: {
      fontFamily: {
        normal: "Inter_400Regular",
        semibold: "Inter_600SemiBold",
        bold: "Inter_700Bold",
      },
      borderRadius: { xl: "14px", "2xl": "20px" },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": buildVariables(lightColors),
        "@media (prefers-color-scheme: dark)": {
          ":root": buildVariables(darkColors),
        },
      }),
  ],
};

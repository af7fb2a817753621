parchment-paper: { synonyms: [baking paper, baking parchment, greaseproof paper] }
aluminum-foil: { synonyms: [foil, tin foil, aluminium foil] }
skewer: { plural: skewers, synonyms: [bamboo skewer, wooden skewer] }
toothpick: { plural: toothpicks, synonyms: [cocktail stick] }

frozen-peas: { synonyms: [frozen green peas, frozen petits pois], parent: pea, nutrientRef: ciqual:20084, gramsPerCup: 134 }
frozen-corn: { synonyms: [frozen sweetcorn, frozen corn kernels], parent: corn-kernels, substitutes: [canned-corn], nutrientRef: ciqual:20233, gramsPerCup: 136 }
frozen-spinach: { nutrientRef: ciqual:20083, gramsPerCup: 156 }
frozen-broccoli: { synonyms: [frozen broccoli florets], nutrientRef: ciqual:20204, gramsPerCup: 156 }
frozen-mixed-vegetables: { synonyms: [mixed vegetables, mixed veg, frozen vegetables], nutrientRef: ciqual:20101, gramsPerCup: 135 }
frozen-peas-and-carrots: { synonyms: [peas and carrots], substitutes: [frozen-mixed-vegetables], nutrientRef: ciqual:20214, gramsPerCup: 140 }
edamame: { synonyms: [edamame beans, soybeans, soya beans], allergens: [soy], nutrientRef: usda:11212, gramsPerCup: 155 }
edamame-in-the-pod: { synonyms: [edamame pods], parent: edamame, allergens: [soy], nutrientRef: usda:11212, gramsPerCup: 75, refusePercent: 45 }
frozen-french-fries: { name: frozen French fries, synonyms: [French fries, fries, oven chips, frozen fries, frozen chips], allergens: null, nutrientRef: usda:11402, gramsPerCup: 90 }
frozen-sweet-potato-fries: { synonyms: [sweet potato fries], allergens: null, nutrientRef: usda:31023, gramsPerCup: 90 }
tater-tot: { plural: tater tots, synonyms: [potato gem, potato puff, potato tot], allergens: null, nutrientRef: usda:11398, gramsPerCup: 130, gramsPerPiece: 9 }
hash-browns: { synonyms: [frozen hash browns, hash brown potatoes], allergens: null, nutrientRef: ciqual:4008, gramsPerCup: 140 } # nearest food
chicken-nugget: { plural: chicken nuggets, allergens: [gluten, eggs, soy, milk], strictestDiet: omnivore, nutrientRef: ciqual:36027, gramsPerPiece: 18 }
fish-stick: { plural: fish sticks, synonyms: [fish finger], allergens: [gluten, fish], strictestDiet: pescatarian, nutrientRef: ciqual:26029, gramsPerPiece: 28 }
frozen-dumpling: { plural: frozen dumplings, synonyms: [dumpling, potsticker, gyoza], allergens: [gluten, crustaceans, eggs, soy, sesame], strictestDiet: omnivore }
pierogi: { allergens: [gluten, eggs, milk], strictestDiet: vegetarian }
puff-pastry: { synonyms: [puff pastry sheet, all-butter puff pastry, ready-rolled puff pastry], substitutes: [vegan-puff-pastry], allergens: [gluten, soy, milk], strictestDiet: vegetarian, nutrientRef: ciqual:23424, gramsPerPiece: 245, gramsPerUnit: { sheet: 245 } }
vegan-puff-pastry: { synonyms: [dairy-free puff pastry], allergens: [gluten, soy], nutrientRef: ciqual:23420, gramsPerPiece: 245, gramsPerUnit: { sheet: 245 } }
phyllo-dough: { synonyms: [phyllo, filo, filo pastry, phyllo pastry, filo dough, fillo], allergens: [gluten], nutrientRef: ciqual:23445, gramsPerPiece: 19, gramsPerUnit: { sheet: 19 } }
spring-roll-wrapper: { plural: spring roll wrappers, synonyms: [spring roll pastry, lumpia wrapper], substitutes: [egg-roll-wrapper], allergens: [gluten, milk], strictestDiet: vegetarian, nutrientRef: ciqual:23445, gramsPerPiece: 13, gramsPerUnit: { sheet: 13 } } # nearest food
vegan-spring-roll-wrapper: { plural: vegan spring roll wrappers, substitutes: [spring-roll-wrapper], allergens: [gluten], nutrientRef: ciqual:23445, gramsPerPiece: 13, gramsPerUnit: { sheet: 13 } } # nearest food
ice-cream: { allergens: [eggs, milk], strictestDiet: vegetarian, nutrientRef: ciqual:39515, gramsPerCup: 132 }
vanilla-ice-cream: { parent: ice-cream, allergens: [eggs, milk], strictestDiet: vegetarian, nutrientRef: usda:19095, gramsPerCup: 132 }
chocolate-ice-cream: { parent: ice-cream, allergens: [eggs, soy, milk], strictestDiet: vegetarian, nutrientRef: usda:19270, gramsPerCup: 132 }
frozen-yogurt: { synonyms: [frozen yoghurt], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:39517, gramsPerCup: 174 }
sorbet: { nutrientRef: ciqual:39524, gramsPerCup: 175 }
ice: { synonyms: [ice cube], nutrientRef: ciqual:18066, gramsPerCup: 140, gramsPerPiece: 25 }

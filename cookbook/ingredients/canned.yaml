# Beans and vegetables. Weights are drained weights, except for tomatoes, purees and sauces.
chickpea: { plural: chickpeas, synonyms: [garbanzo bean, garbanzo, chick pea], nutrientRef: ciqual:20532, gramsPerCup: 160, gramsPerUnit: { can: 253 } }
bean: { plural: beans, synonyms: [mixed beans], nutrientRef: ciqual:20524, gramsPerCup: 170, gramsPerUnit: { can: 260 } } # nearest food
black-bean: { plural: black beans, synonyms: [black turtle bean], parent: bean, substitutes: [pinto-bean, kidney-bean], nutrientRef: usda:16315, gramsPerCup: 172, gramsPerUnit: { can: 260 } }
kidney-bean: { plural: kidney beans, synonyms: [red kidney bean, red bean], parent: bean, substitutes: [black-bean, pinto-bean], nutrientRef: ciqual:20524, gramsPerCup: 170, gramsPerUnit: { can: 266 } }
pinto-bean: { plural: pinto beans, synonyms: [borlotti bean], parent: bean, substitutes: [black-bean, kidney-bean], nutrientRef: usda:16146, gramsPerCup: 170, gramsPerUnit: { can: 277 } }
white-bean: { plural: white beans, parent: bean, nutrientRef: ciqual:20511, gramsPerCup: 175, gramsPerUnit: { can: 260 } }
cannellini-bean: { plural: cannellini beans, synonyms: [cannellini, white kidney bean], parent: white-bean, substitutes: [navy-bean, great-northern-bean], nutrientRef: ciqual:20511, gramsPerCup: 175, gramsPerUnit: { can: 260 } }
navy-bean: { plural: navy beans, synonyms: [haricot bean], parent: white-bean, substitutes: [cannellini-bean], nutrientRef: ciqual:20511, gramsPerCup: 175, gramsPerUnit: { can: 260 } }
great-northern-bean: { plural: great northern beans, parent: white-bean, substitutes: [cannellini-bean], nutrientRef: ciqual:20511, gramsPerCup: 175, gramsPerUnit: { can: 260 } }
butter-bean: { plural: butter beans, synonyms: [lima bean], parent: bean, substitutes: [cannellini-bean], nutrientRef: ciqual:20511, gramsPerCup: 175, gramsPerUnit: { can: 260 } } # nearest food
black-eyed-pea: { name: black-eyed pea, plural: black-eyed peas, synonyms: [black-eyed bean], nutrientRef: usda:16363, gramsPerCup: 171, gramsPerUnit: { can: 260 } }
cooked-lentils: { synonyms: [canned lentils], nutrientRef: ciqual:20360, gramsPerCup: 198, gramsPerUnit: { can: 250 } }
refried-beans: { strictestDiet: omnivore, nutrientRef: usda:16103, gramsPerCup: 238, gramsPerUnit: { can: 454 } }
vegetarian-refried-beans: { nutrientRef: usda:16171, gramsPerCup: 242, gramsPerUnit: { can: 454 } }
baked-beans: { allergens: [mustard], strictestDiet: omnivore, nutrientRef: usda:16006, gramsPerCup: 254, gramsPerUnit: { can: 415 } }
canned-tomatoes: { synonyms: [canned whole tomatoes, whole peeled tomatoes, canned plum tomatoes, San Marzano tomatoes], nutrientRef: ciqual:20137, gramsPerCup: 240, gramsPerUnit: { can: 411 } }
canned-diced-tomatoes: { synonyms: [diced tomatoes, chopped tomatoes, canned chopped tomatoes, fire-roasted tomatoes, stewed tomatoes], parent: canned-tomatoes, substitutes: [crushed-tomatoes], nutrientRef: ciqual:20137, gramsPerCup: 240, gramsPerUnit: { can: 411 } }
crushed-tomatoes: { synonyms: [canned crushed tomatoes], parent: canned-tomatoes, substitutes: [tomato-puree, canned-diced-tomatoes], nutrientRef: usda:11693, gramsPerCup: 242, gramsPerUnit: { can: 411 } }
tomato-paste: { synonyms: [tomato concentrate], nutrientRef: ciqual:20068, gramsPerCup: 262, gramsPerUnit: { can: 170 } }
tomato-puree: { synonyms: [passata, tomato passata, strained tomatoes], substitutes: [crushed-tomatoes, tomato-sauce], nutrientRef: ciqual:20260, gramsPerCup: 250, gramsPerUnit: { can: 411 } }
tomato-sauce: { substitutes: [tomato-puree, marinara-sauce], isLiquid: true, nutrientRef: usda:11549, gramsPerCup: 245, gramsPerUnit: { can: 227 } }
marinara-sauce: { synonyms: [marinara, pasta sauce, spaghetti sauce, napoletana sauce], substitutes: [pizza-sauce, tomato-sauce], isLiquid: true, nutrientRef: usda:06931, gramsPerCup: 260 }
pizza-sauce: { substitutes: [marinara-sauce, tomato-sauce], isLiquid: true, nutrientRef: ciqual:25525, gramsPerCup: 252 }
alfredo-sauce: { name: Alfredo sauce, allergens: [eggs, milk], strictestDiet: omnivore, isLiquid: true, nutrientRef: ciqual:11189, gramsPerCup: 250 } # nearest food
enchilada-sauce: { synonyms: [red enchilada sauce], allergens: [gluten, soy], isLiquid: true, nutrientRef: usda:27063, gramsPerCup: 240, gramsPerUnit: { can: 283 } }
sun-dried-tomato: { name: sun-dried tomato, plural: sun-dried tomatoes, synonyms: [sundried tomato, dried tomato, semi-dried tomato, sun-blushed tomato], allergens: [sulfites], nutrientRef: usda:11955, gramsPerCup: 80, gramsPerPiece: 3 }
roasted-red-pepper: { plural: roasted red peppers, synonyms: [roasted pepper, pimento, pimiento, piquillo pepper, roasted red bell pepper, jarred red pepper], nutrientRef: ciqual:20275, gramsPerCup: 150, gramsPerPiece: 70 }
canned-green-chiles: { synonyms: [diced green chiles, canned green chilies], nutrientRef: usda:11329, gramsPerCup: 139, gramsPerUnit: { can: 113 } }
chipotle-in-adobo: { plural: chipotles in adobo, synonyms: [chipotle, chipotle pepper, chipotle chile, chipotle pepper in adobo, chipotle pepper in adobo sauce, chipotle chile in adobo, adobo sauce], substitutes: [chipotle-paste], allergens: [gluten], nutrientRef: usda:11820, gramsPerCup: 240, gramsPerPiece: 12, gramsPerUnit: { can: 198 } } # nearest food
canned-corn: { synonyms: [canned sweetcorn, whole kernel corn], parent: corn-kernels, substitutes: [frozen-corn], nutrientRef: ciqual:20066, gramsPerCup: 164, gramsPerUnit: { can: 250 } }
creamed-corn: { synonyms: [cream-style corn], nutrientRef: usda:11174, gramsPerCup: 256, gramsPerUnit: { can: 418 } }
baby-corn: { synonyms: [baby sweetcorn] }
hominy: { nutrientRef: usda:20030, gramsPerCup: 165, gramsPerUnit: { can: 260 } }
artichoke-heart: { plural: artichoke hearts, synonyms: [canned artichoke, marinated artichoke heart, marinated artichoke], nutrientRef: ciqual:20155, gramsPerCup: 168, gramsPerPiece: 30, gramsPerUnit: { can: 240 } }
hearts-of-palm: { synonyms: [palm hearts], nutrientRef: ciqual:20018, gramsPerCup: 146, gramsPerPiece: 33, gramsPerUnit: { can: 220 } }
bamboo-shoot: { plural: bamboo shoots, nutrientRef: ciqual:20188, gramsPerCup: 131, gramsPerUnit: { can: 140 } }
water-chestnut: { plural: water chestnuts, nutrientRef: usda:11590, gramsPerCup: 140, gramsPerPiece: 7, gramsPerUnit: { can: 140 } }
pumpkin-puree: { synonyms: [canned pumpkin], nutrientRef: usda:11424, gramsPerCup: 245, gramsPerUnit: { can: 425 } }
jackfruit: { synonyms: [young jackfruit, green jackfruit], nutrientRef: ciqual:20155, gramsPerCup: 150, gramsPerUnit: { can: 280 } } # nearest food
sauerkraut: { allergens: [sulfites], nutrientRef: usda:11439, gramsPerCup: 142 }
grape-leaf: { plural: grape leaves, synonyms: [vine leaf], allergens: [sulfites] }

# Fruit
applesauce: { synonyms: [apple sauce, apple puree], nutrientRef: ciqual:13187, gramsPerCup: 244 }
canned-pineapple: { synonyms: [pineapple ring, crushed pineapple, pineapple tidbit], parent: pineapple, nutrientRef: usda:09354, gramsPerCup: 181, gramsPerPiece: 47, gramsPerUnit: { can: 340, slice: 47 } }
canned-peaches: { nutrientRef: ciqual:13731, gramsPerCup: 250, gramsPerUnit: { can: 425 } }
cherry-pie-filling: { nutrientRef: usda:19312, gramsPerCup: 264, gramsPerUnit: { can: 595 } } # nearest food
apple-pie-filling: { nutrientRef: usda:19312, gramsPerCup: 255, gramsPerUnit: { can: 595 } }
cranberry-sauce: { nutrientRef: usda:09081, gramsPerCup: 277, gramsPerUnit: { can: 397 } }
maraschino-cherry: { plural: maraschino cherries, synonyms: [cocktail cherry], allergens: [sulfites], nutrientRef: usda:09328, gramsPerPiece: 5 }
coconut-milk: { substitutes: [coconut-cream], allergens: [sulfites], isLiquid: true, nutrientRef: ciqual:18041, gramsPerCup: 226, gramsPerUnit: { can: 385 } }
light-coconut-milk: { synonyms: [lite coconut milk], parent: coconut-milk, allergens: [sulfites], isLiquid: true }
coconut-cream: { substitutes: [coconut-milk], allergens: [sulfites], isLiquid: true, nutrientRef: ciqual:18041, gramsPerCup: 240, gramsPerUnit: { can: 400 } } # nearest food

# Fish
canned-tuna: { synonyms: [tuna, tuna fish, albacore tuna], substitutes: [canned-salmon], allergens: [fish, soy], strictestDiet: pescatarian, nutrientRef: ciqual:26039, gramsPerCup: 154, gramsPerUnit: { can: 113 } }
canned-salmon: { substitutes: [canned-tuna], allergens: [fish], strictestDiet: pescatarian, nutrientRef: ciqual:26119, gramsPerCup: 150, gramsPerUnit: { can: 140 } }
anchovy: { plural: anchovies, synonyms: [anchovy fillet], substitutes: [anchovy-paste], allergens: [fish], strictestDiet: pescatarian, nutrientRef: ciqual:26000, gramsPerPiece: 4, gramsPerUnit: { can: 45 } }
sardine: { plural: sardines, synonyms: [pilchard], allergens: [fish], strictestDiet: pescatarian, nutrientRef: ciqual:26034, gramsPerPiece: 12, gramsPerUnit: { can: 92 } }
canned-clams: { allergens: [molluscs], strictestDiet: pescatarian }
clam-juice: { allergens: [molluscs], strictestDiet: pescatarian, isLiquid: true }

# Stock and soup
chicken-stock: { synonyms: [chicken broth, chicken bone broth], substitutes: [vegetable-stock], allergens: [celery], strictestDiet: omnivore, isLiquid: true, nutrientRef: usda:06194, gramsPerCup: 249, gramsPerUnit: { can: 411 } }
beef-stock: { synonyms: [beef broth, veal stock, lamb stock], substitutes: [chicken-stock, vegetable-stock], allergens: [soy, celery], strictestDiet: omnivore, isLiquid: true, nutrientRef: usda:06008, gramsPerCup: 240, gramsPerUnit: { can: 411 } }
vegetable-stock: { synonyms: [vegetable broth, veggie stock, veggie broth], allergens: [celery], isLiquid: true, nutrientRef: usda:06700, gramsPerCup: 235, gramsPerUnit: { can: 411 } }
fish-stock: { synonyms: [fish broth], substitutes: [vegetable-stock], allergens: [crustaceans, fish, celery, molluscs], strictestDiet: pescatarian, isLiquid: true, nutrientRef: usda:06174, gramsPerCup: 233 }
stock: { synonyms: [broth], substitutes: [chicken-stock, vegetable-stock, beef-stock], allergens: [celery], strictestDiet: omnivore, isLiquid: true, nutrientRef: usda:06194, gramsPerCup: 249 }
dashi: { synonyms: [dashi stock], allergens: [fish], strictestDiet: pescatarian, isLiquid: true }
chicken-bouillon: { synonyms: [chicken stock cube, chicken bouillon cube, bouillon cube, stock cube, bouillon, chicken stock powder, chicken bouillon granules], allergens: [gluten, eggs, soy, milk, celery], strictestDiet: omnivore, nutrientRef: ciqual:11174, gramsPerCup: 150, gramsPerPiece: 4 }
beef-bouillon: { synonyms: [beef stock cube, beef bouillon cube], allergens: [gluten, soy, celery], strictestDiet: omnivore, nutrientRef: ciqual:11001, gramsPerCup: 150, gramsPerPiece: 4 }
vegetable-bouillon: { synonyms: [vegetable stock cube, vegetable bouillon cube], allergens: [gluten, soy, celery] }
cream-of-mushroom-soup: { synonyms: [condensed cream of mushroom soup], allergens: [gluten, soy, milk], strictestDiet: vegetarian, nutrientRef: usda:06043, gramsPerCup: 252, gramsPerUnit: { can: 298 } }
cream-of-chicken-soup: { synonyms: [condensed cream of chicken soup], allergens: [gluten, soy, milk, celery], strictestDiet: omnivore, nutrientRef: usda:06016, gramsPerCup: 252, gramsPerUnit: { can: 298 } }
tomato-soup: { synonyms: [condensed tomato soup], allergens: [gluten, milk, celery], strictestDiet: vegetarian }
gravy: { allergens: [gluten, soy, milk, celery], strictestDiet: omnivore, isLiquid: true, nutrientRef: usda:06116, gramsPerCup: 233 }
